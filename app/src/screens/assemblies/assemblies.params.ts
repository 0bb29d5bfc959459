export type AssembliesParams = {
  Assemblies: undefined;
  AssemblyForm: { assemblyId?: string } | undefined;
  AssemblyDetail: { assemblyId: string };
  AssemblyAttendance: { assemblyId: string };
  PaperBallots: { assemblyId: string; motionId: string };
};
