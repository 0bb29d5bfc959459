export * from './assemblies.contract';
export * from './assembly.schemas';
export * from './motion.schemas';
