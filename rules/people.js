import { MOVEMENTS } from './movements.js';
import { refusal } from './refusals.js';
import { folded, searchFor } from './text.js';

export const NAME_LENGTH = 80;
/** For this long after asking to move, a member can go back without a new approval. */
export const RETURN_DAYS = 30;
export const MOST_DECISIONS = 500;
export const CLASS_SIZE = 60;

export const WHAT_STAFF_SEE =
  'Coaches at your gym see your name, email, phone and membership number. Once you are verified they also see your division, goals and scores. A hidden score shows only as logged. Habits, water and health stay private, and a gym that you leave sees nothing.';

const SORT_KEY_LENGTH = 100;

// Control codes, and the marks that reverse the text after them or take no room. The two joiners
// stay, since Persian and emoji need them.
const UNSEEN = /[\u0000-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

export const cleanName = (typed) =>
  typed
    .normalize('NFC')
    .replace(UNSEEN, (mark) => (/\s/.test(mark) ? ' ' : ''))
    .replace(/\s+/g, ' ')
    .trim();

export const checkName = (typed) => {
  const { length } = [...cleanName(typed)];
  if (length === 0) return refusal('invalid_input', 'Enter your name.');
  if (length > NAME_LENGTH) {
    return refusal('invalid_input', `Use a name of at most ${NAME_LENGTH} characters.`);
  }
  return null;
};

/** An account from before names were asked for goes by its email. */
export const displayName = ({ name, email }) => name ?? email;

// Unicode does not count the stroke or ligature of these as an accent. The Greek final sigma is
// the same letter as the other.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}']`, 'g');

const plain = (text) => folded(text).replace(UNPLAIN, (letter) => PLAIN_LETTERS[letter] ?? '');

/** People are listed in the code point order of this, which no database or locale can alter. */
export const sortKeyOf = (user) => [...plain(displayName(user))].slice(0, SORT_KEY_LENGTH).join('');

const SEPARATORS = /[\s\u2010-\u2015\u2212_./#-]/g;

/** "b2005", "B-2005" and "#B 2005" are one membership number. */
export const numberKey = (number) => folded(number).replace(SEPARATORS, '') || folded(number);

export const isSameNumber = (one, other) => numberKey(one ?? '') === numberKey(other ?? '');

/** A test of whether a person's name, email, phone or membership number fits what was typed. */
export const personSearch = (typed) => {
  const hasWords = searchFor(plain(typed));
  const number = numberKey(typed);
  const digits = /^[\d\s().+-]+$/.test(number) ? number.replace(/\D/g, '') : '';
  return ({ name, email, phone, membershipNumber }) => {
    const ownNumber = numberKey(membershipNumber ?? '');
    return (
      ownNumber.includes(number) ||
      (digits !== '' && phone.includes(digits)) ||
      hasWords(plain(`${name ?? ''} ${email}`), ownNumber, membershipNumber)
    );
  };
};

/** "(512) 555-0100". A number from outside North America stays as it is stored. */
export const phoneText = (phone) => phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');

/** The stored status, with a rejection of someone who had been verified told apart as "removed". */
export const standingOf = ({ membershipStatus, wasRemoved }) =>
  membershipStatus === 'rejected' && wasRemoved ? 'removed' : membershipStatus;

/** The fields of a user that give that standing. */
export const withStanding = (standing) => ({
  membershipStatus: standing === 'removed' ? 'rejected' : standing,
  wasRemoved: standing === 'removed',
});

/** The least and the most movements logged, for each way to filter the roster. */
export const PROGRESS = {
  not_started: [0, 0],
  partly_done: [1, MOVEMENTS.length - 1],
  done: [MOVEMENTS.length, MOVEMENTS.length],
  missed: [0, MOVEMENTS.length - 1],
};

/** A hidden score counts as logged. */
export const progressOf = (logged) => Object.keys(PROGRESS).find((id) => logged <= PROGRESS[id][1]);
