import { randomBytes } from "node:crypto";
import {
  createDatabaseIfMissing,
  dropDatabase,
  LOCAL_DATABASE_URL,
  replaceDatabaseName,
} from "../../dev/server/localDatabase.js";

export async function createTestDatabase() {
  const url = replaceDatabaseName(
    LOCAL_DATABASE_URL,
    `chalkpost_test_${randomBytes(6).toString("hex")}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
