const CONFIG_PATTERN = /^(?:\[(\w+)\] )?([1-7][spdf]\d+(?: [1-7][spdf]\d+)*)$/;

function parseSubshell(text) {
  return { n: Number(text[0]), letter: text[1], electronCount: Number(text.slice(2)) };
}

/**
 * Parses a configuration such as "[Ar] 3d6 4s2" into `{coreSymbol, subshells}`, where each subshell
 * is `{n, letter, electronCount}`. `coreSymbol` is null for H and He. Returns null for other text.
 */
export function parseElectronConfig(electronConfig) {
  const match = CONFIG_PATTERN.exec(electronConfig);
  if (!match) return null;
  const [, coreSymbol = null, subshellsText] = match;
  return { coreSymbol, subshells: subshellsText.split(' ').map(parseSubshell) };
}
