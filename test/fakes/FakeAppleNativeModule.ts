/** Follows `AppleLLMImpl.swift` of @react-native-ai/apple 0.12.0, with its rejections. */
export class FakeAppleNativeModule {
  system: 'available' | 'modelUnavailable' | 'unsupportedOs' = 'available';
  /** Stands for `LanguageModelSession.respond`. */
  respond = jest.fn(async (_prompt: string) => '{}');

  isAvailable = jest.fn(() => this.system === 'available');

  generateText = jest.fn(async (messages, options) => {
    if (this.system === 'unsupportedOs') {
      throw createRejection('AppleLLM', 'Apple Intelligence not available on this iOS version');
    }
    if (this.system === 'modelUnavailable') {
      throw createRejection('MODEL_UNAVAILABLE', 'Apple Intelligence model is not available');
    }
    try {
      if (messages.at(-1)?.role !== 'user') throw new Error('Last message must be from user role');
      if (options.topK !== undefined && options.topP !== undefined) {
        throw new Error('Cannot specify both topP and topK parameters simultaneously.');
      }
      if (options.schema) validateSchema(options.schema, new Set());
      return [{ type: 'text', text: await this.respond(messages.at(-1).content) }];
    } catch (error) {
      throw createRejection('AppleLLM', error.message);
    }
  });
}

function createRejection(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

function validateSchema(schema, typeNames: Set<string>) {
  if (schema.type === 'object') {
    const typeName = schema.title ?? '';
    if (typeNames.has(typeName)) throw new Error(`Duplicate type '${typeName}'`);
    typeNames.add(typeName);
    for (const property of Object.values(schema.properties)) validateSchema(property, typeNames);
  } else if (schema.type === 'array') {
    if (!schema.items) throw new Error('Invalid schema: Array schema must have items definition');
    validateSchema(schema.items, typeNames);
  } else if (!['string', 'number', 'integer', 'boolean'].includes(schema.type)) {
    throw new Error(`Invalid schema: Unsupported schema type: ${schema.type}`);
  }
}
