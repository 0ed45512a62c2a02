/** The ten sub-cities as they were before Lemi Kura was formed, and the region around the city. */
export const AREAS = {
  addisKetema: { en: 'Addis Ketema', am: 'አዲስ ከተማ' },
  akakiKality: { en: 'Akaki Kality', am: 'አቃቂ ቃሊቲ' },
  arada: { en: 'Arada', am: 'አራዳ' },
  bole: { en: 'Bole', am: 'ቦሌ' },
  gulele: { en: 'Gulele', am: 'ጉለሌ' },
  kirkos: { en: 'Kirkos', am: 'ቂርቆስ' },
  kolfeKeranio: { en: 'Kolfe Keranio', am: 'ኮልፌ ቀራንዮ' },
  lideta: { en: 'Lideta', am: 'ልደታ' },
  nifasSilkLafto: { en: 'Nifas Silk Lafto', am: 'ንፋስ ስልክ ላፍቶ' },
  yeka: { en: 'Yeka', am: 'የካ' },
  oromia: { en: 'Oromia', am: 'ኦሮሚያ' },
};
export type AreaId = keyof typeof AREAS;
