/** The subset of JSON Schema that Apple's guided generation accepts. */
export type ResponseSchema =
  | { type: 'string'; enum?: readonly string[] }
  | { type: 'integer'; maximum: number }
  | { type: 'array'; items: ResponseSchema; minItems?: number; maxItems: number }
  | ObjectSchema;

export interface ObjectSchema {
  type: 'object';
  /** Apple uses it as the type's name, so it must be unique within one schema. */
  title: string;
  properties: Record<string, ResponseSchema>;
  required: string[];
}

/** One question for a model, with the rule that validates its response. */
export interface ModelRequest<Result> {
  prompt: string;
  schema: ObjectSchema;
  /** Throws if `responseText` is not a valid response. */
  parseResponse: (responseText: string) => Result;
}

/** Returns the schema of an object in which every property is required. */
export function createObjectSchema(
  title: string,
  properties: ObjectSchema['properties'],
): ObjectSchema {
  return { type: 'object', title, properties, required: Object.keys(properties) };
}
