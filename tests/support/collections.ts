import ts from 'typescript';

const FILE = 'domain/collections.ts';

/** The members of the type `CollectionName`, which has no list at run time. */
export function readCollectionNames(): string[] {
  const options = { noLib: true, types: [], paths: { '@/*': [`${process.cwd()}/*`] } };
  const program = ts.createProgram([FILE], options);
  const alias = program
    .getSourceFile(FILE)
    .statements.find((statement) => statement.name?.text === 'CollectionName');
  return program
    .getTypeChecker()
    .getTypeAtLocation(alias)
    .types.map(({ value }) => value);
}
