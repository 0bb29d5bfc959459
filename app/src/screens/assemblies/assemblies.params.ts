export type AssembliesParams = {
  Assemblies: undefined;
  AssemblyForm: undefined;
  AssemblyEdit: { assemblyId: string };
  AssemblyDetail: { assemblyId: string };
  AssemblyAttendance: { assemblyId: string };
  PaperBallots: { assemblyId: string; motionId: string };
};
