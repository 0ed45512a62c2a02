import type { Fix, LocationPermission, LocationSource } from '../src/location/locationSource';
import { BOLE } from './fixtures';

export class FakeLocation implements LocationSource {
  /** `undetermined` becomes `granted` when the app asks. */
  permission: LocationPermission = 'granted';
  fix: Fix | null = { lat: BOLE.lat, lng: BOLE.lng, accuracy: 5 };
  maxFixAgeMs?: number;
  private readonly watchers = new Set<(fix: Fix) => void>();

  get watcherCount() {
    return this.watchers.size;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  watchPosition(onFix: (fix: Fix) => void) {
    this.watchers.add(onFix);
    void Promise.resolve().then(() => this.fix && this.watchers.has(onFix) && onFix(this.fix));
    return () => void this.watchers.delete(onFix);
  }

  moveTo({ lat, lng, heading, accuracy }: Fix) {
    const fix = { lat, lng, heading, accuracy };
    this.fix = fix;
    this.watchers.forEach((onFix) => onFix(fix));
  }
}
