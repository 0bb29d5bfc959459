export type AssembliesTables = Record<never, never>;
