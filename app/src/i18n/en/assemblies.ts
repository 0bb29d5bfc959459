export const assemblies = {};
