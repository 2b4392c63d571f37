export type PageRoutes = {
  NewPage: undefined;
  PageDetail: { pageId: string };
  PageEditor: { pageId: string };
  PageVersion: { versionId: string };
  Submission: { submissionId: string };
  BrandSettings: undefined;
};
