import { contactLink } from './contactLink';

test.each([
  ['help@gym.example', 'mailto:help@gym.example'],
  ['https://gym.example/help', 'https://gym.example/help'],
  ['+1 (512) 555-0100', 'tel:+15125550100'],
  ['the front desk, or help@gym.example', null],
  ['javascript:alert(1)', null],
])('the support contact %s opens %s', (contact, link) => {
  expect(contactLink(contact)).toBe(link);
});
