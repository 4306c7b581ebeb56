/** The output of `describe_property` in dev/backend/lintel_dev/factories.py. */
export interface PropertyManifest {
  id: string;
  name: string;
  timezone: string;
  gatewayToken: string;
  entrances: { id: string; name: string; panelToken: string | null }[];
  units: {
    id: string;
    name: string;
    members: { membershipId: string; email: string; name: string }[];
  }[];
}

/** The file that the `seed` command writes. */
export interface SeedManifest {
  password: string;
  logins: { email: string; description: string; isManager: boolean }[];
  offlineEntranceNames: string[];
  properties: PropertyManifest[];
}
