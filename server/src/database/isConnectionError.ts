/** Socket errors, and the SQLSTATEs for a lost connection, a shutdown and too many connections. */
const CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|0800.|57P0.|53300)$/;

/** pg and its pool give these errors no code. */
const MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|when trying to connect$|is not queryable$/;

export function isConnectionError(error: { code?: string; message: string }): boolean {
  return CODE_PATTERN.test(error.code ?? '') || MESSAGE_PATTERN.test(error.message);
}
