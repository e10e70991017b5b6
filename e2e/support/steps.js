import { DEMO_CODE } from '../../server/stand-in/build.js';

// Short runs of taps that several tests take.

export const signInWith = async (phone, email, password) => {
  await phone.type('Email', email);
  await phone.type('Password', password);
  await phone.tap('Text me a code');
};

export const enterCode = async (phone, code = DEMO_CODE) => {
  await phone.type('Code', code);
  await phone.tap('Verify');
};

export const openForm = (phone, movement) => phone.tap(new RegExp(`^${movement}: `));

export const saveScore = async (phone, value, field = 'Reps') => {
  await phone.type(field, String(value));
  await phone.tap('Save score');
};

export const openMovement = async (phone, movement) => {
  await phone.tab('Benchmarks');
  await phone.tap(new RegExp(`^${movement} (Latest|No score)`));
};

export const pick = async (phone, select, option) => {
  await phone.tap(new RegExp(`^${select}: `));
  await phone.tap(option, 'option');
};
