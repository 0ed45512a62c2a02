export const fields = {
  required: 'Fill this in.',
  invalid: 'Check this and try again.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  out_of_range: 'This is outside the allowed range.',
  invalid_contact: 'Enter a mobile number, like 0911 23 45 67, or an e-mail address.',
  invalid_phone: 'Enter an Ethiopian mobile number, like 0911 23 45 67.',
  invalid_plate: 'A plate has 2 to 10 letters and digits.',
  invalid_date: 'Enter a real date.',
};
