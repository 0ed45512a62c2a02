import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/dev/dist');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/screenshots');
