/** Small texts by name: letters, digits and hyphens. The names cannot be listed, and each call may throw. */
export interface SecretStore {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  clear(name: string): Promise<void>;
}
