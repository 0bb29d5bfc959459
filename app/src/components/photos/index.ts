export * from './PhotoField';
export * from './PhotoGallery';
export * from './PhotoThumbnail';
