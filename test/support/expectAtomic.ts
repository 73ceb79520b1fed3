/** Fails each write statement of `runAction` in turn, and expects each failure to change nothing. */
export async function expectAtomic({ database, store }, runAction) {
  const expectedTables = await database.dumpTables();
  const expectedState = store.getState();
  let statementIndex = 0;

  for (; ; statementIndex += 1) {
    database.failWriteAt(statementIndex);
    const [result] = await Promise.allSettled([runAction()]);
    if (result.status === "fulfilled") break;

    expect(result.reason.message).toBe("injected write failure");
    expect(await database.dumpTables()).toEqual(expectedTables);
    expect(store.getState()).toBe(expectedState);
  }

  // BEGIN and COMMIT alone are two statements.
  expect(statementIndex).toBeGreaterThan(2);
}
