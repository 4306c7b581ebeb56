import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

interface IdempotencyKeys {
  /** Equal inputs get one key, so a double tap or a retry after a timeout acts once. */
  getKey: (input: unknown) => string;
  resetKeys: () => void;
}

function createIdempotencyKeys(): IdempotencyKeys {
  const keysByInput = new Map<string, string>();
  return {
    getKey(input) {
      const serializedInput = JSON.stringify(input);
      const key = keysByInput.get(serializedInput) ?? randomUUID();
      keysByInput.set(serializedInput, key);
      return key;
    },
    resetKeys: () => keysByInput.clear(),
  };
}

export function useIdempotencyKey(): IdempotencyKeys {
  return useState(createIdempotencyKeys)[0];
}
