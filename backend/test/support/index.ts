export * from './http-client';
export * from './test-server';
export * from './test-socket';
export * from '../../dev/wait-until';
