import type { RelayConfig } from '../config';
import { createHttpDriver, type RelayProtocol } from './httpDriver';
import {
  createDoorBirdProtocol,
  createGenericProtocol,
  createShellyProtocol,
  createTwoNProtocol,
} from './protocols';
import type { Relay } from './relayDriver';

function createProtocol(config: RelayConfig): RelayProtocol {
  switch (config.driver) {
    case 'shelly':
      return createShellyProtocol(config.output, config.holdSeconds);
    case '2n':
      return createTwoNProtocol(config.output);
    case 'doorbird':
      return createDoorBirdProtocol(config.output);
    case 'http':
      return createGenericProtocol(config.pulse, config.statusPath);
  }
}

export function createRelay(config: RelayConfig): Relay {
  const connection = { ...config, timeoutMs: Math.round(config.timeoutSeconds * 1000) };
  return {
    driver: createHttpDriver(connection, createProtocol(config)),
    holdMs: config.holdSeconds * 1000,
  };
}
