export class OfflineCatalog {
  constructor(snapshot) {
    this.snapshot = snapshot;
  }
}
