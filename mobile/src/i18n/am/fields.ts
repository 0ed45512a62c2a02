import type { fields as english } from '../en/fields';

export const fields: typeof english = {
  required: 'ይህን ይሙሉ።',
  invalid: 'ይህን አስተካክለው እንደገና ይሞክሩ።',
  too_short: 'በጣም አጭር ነው።',
  too_long: 'በጣም ረጅም ነው።',
  out_of_range: 'ከተፈቀደው መጠን ውጭ ነው።',
  invalid_contact: 'የሞባይል ቁጥር (ለምሳሌ 0911 23 45 67) ወይም ኢሜይል ያስገቡ።',
  invalid_phone: 'የኢትዮጵያ የሞባይል ቁጥር ያስገቡ፤ ለምሳሌ 0911 23 45 67።',
  invalid_plate: 'ሰሌዳ ከ2 እስከ 10 ፊደላትና ቁጥሮች አሉት።',
  invalid_date: 'ትክክለኛ ቀን ያስገቡ።',
};
