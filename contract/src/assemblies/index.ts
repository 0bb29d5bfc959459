export * from './assemblies.contract';
