export * from './photos.contract';
export * from './photos.schemas';
