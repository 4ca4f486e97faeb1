/** Regex source. Required where damage or speech leaves an address without its usual punctuation. */
export const COMMON_TOP_LEVEL_DOMAIN = `(?:${[
  'com|org|net|edu|gov|info|biz|io|co|app|dev|ai|me|eu|xyz|email|cloud|online|shop|tech|agency|studio|digital|test|example',
  'uk|ie|us|ca|au|nz|in|za|de|at|ch|es|mx|ar|cl|fr|be|lu|it|nl|pt|br|se|no|dk|fi|pl|cz|gr|tr|ru|jp|cn|kr|ro|hu|ua|sg|hk',
].join('|')})`;
