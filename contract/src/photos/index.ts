export * from './photos.contract';
