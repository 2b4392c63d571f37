export type TemplateRoutes = {
  TemplateDetail: { templateId: string };
};
