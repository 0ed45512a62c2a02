import { am } from './am';
import { en } from './en';

export const resources = { am: { translation: am }, en: { translation: en } };
