export interface Random {
  createUuid(): string;
  /** Returns `byteCount` cryptographically random bytes. */
  createBytes(byteCount: number): Uint8Array;
}
