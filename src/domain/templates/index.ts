export * from './createTemplateSegments';
export * from './lessonTemplates';
