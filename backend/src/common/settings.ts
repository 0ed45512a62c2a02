export abstract class Settings {
  abstract readonly databaseUrl: string;
}
