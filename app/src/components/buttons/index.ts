export * from './ActionButton';
export * from './Button';
export * from './IconButton';
export * from './Touchable';
