import { dropDatabase } from '../../dev/database';

export default async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL!);
}
