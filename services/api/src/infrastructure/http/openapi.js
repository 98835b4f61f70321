import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

/** Adds the file field that `FileUpload` declared to the operation's text fields. */
function addFileField(operation) {
  const { fieldName, maxCount } = operation['x-file-upload'];
  const fileSchema = { type: 'string', format: 'binary' };
  const filesSchema = {
    type: 'object',
    properties: {
      [fieldName]:
        maxCount === 1 ? fileSchema : { type: 'array', items: fileSchema, maxItems: maxCount },
    },
  };
  const textFieldsSchema = operation.requestBody?.content['multipart/form-data'].schema;
  const schema = textFieldsSchema ? { allOf: [textFieldsSchema, filesSchema] } : filesSchema;
  operation.requestBody = { required: true, content: { 'multipart/form-data': { schema } } };
}

export function createOpenApiDocument(application) {
  const baseDocument = new DocumentBuilder()
    .setTitle('Fitterly API')
    .setVersion('1.0.0')
    .setOpenAPIVersion('3.1.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .build();
  const document = SwaggerModule.createDocument(application, baseDocument);
  Object.values(document.paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .filter((operation) => operation['x-file-upload'])
    .forEach(addFileField);
  return document;
}
