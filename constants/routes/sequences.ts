export type SequenceRoutes = {
  SequenceDetail: { sequenceId: string };
  SequenceEditor: { sequenceId: string };
};
