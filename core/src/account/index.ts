export * from './contact';
export * from './licence';
export * from './limits';
export * from './plate';
export * from './refusals';
export * from './scrub-text';
export * from './typed-text';
export * from './types';
