export type AssembliesParams = Record<never, never>;
