export async function enqueueFamilyMail() {}
