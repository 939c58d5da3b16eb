export interface LocalModel {
  isAvailable(): Promise<boolean>;
  generate(prompt: string): Promise<string>;
}
