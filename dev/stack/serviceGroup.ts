export interface Service {
  stop(): Promise<void>;
}

/** Collects started services and stops them in reverse order. */
export class ServiceGroup implements Service {
  private readonly services: Service[] = [];

  add<T extends Service>(service: T): T {
    this.services.push(service);
    return service;
  }

  async stop(): Promise<void> {
    for (let service = this.services.pop(); service; service = this.services.pop()) {
      await service.stop();
    }
  }
}
