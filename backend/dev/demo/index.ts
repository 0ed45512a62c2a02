export { createDemoRouter } from './demo-login';
export { seedDemo } from './seed-demo';
export { startDemo } from './start-demo';
