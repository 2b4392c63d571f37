export type PageRoutes = {
  PageDetail: { pageId: string };
  PageEditor: { pageId: string };
  Submission: { submissionId: string };
  BrandSettings: undefined;
};
