import { MINUTE_MS, SECOND_MS } from "@chalkpost/rules/durations.js";
import { createSigner, createVerifier, TokenError } from "fast-jwt";

const VERIFIER_CACHE_SIZE = 5000;

// A refresh token has no expiry of its own: its session row decides.
const LIFETIMES_MS = { access: 15 * MINUTE_MS, socket: MINUTE_MS };

/** Signs and verifies tokens whose `purpose` is "access", "socket" or "refresh". */
export function createTokenService(secret, clock) {
  const signJwt = createSigner({ key: secret, algorithm: "HS256", noTimestamp: true });
  // Expiry is checked against `clock` below, because the verifier only knows the system time.
  const verifyJwt = createVerifier({
    key: secret,
    algorithms: ["HS256"],
    ignoreExpiration: true,
    cache: VERIFIER_CACHE_SIZE,
  });

  function signToken(purpose, claims) {
    const lifetimeMs = LIFETIMES_MS[purpose];
    const expiry = lifetimeMs && {
      exp: Math.floor((clock.now().getTime() + lifetimeMs) / SECOND_MS),
    };
    return signJwt({ ...claims, ...expiry, aud: purpose });
  }

  /** Returns the claims of a valid `token` with one of `purposes`, or null. */
  function verifyToken(token, purposes) {
    try {
      const claims = verifyJwt(token ?? "");
      const isExpired = claims.exp !== undefined && claims.exp * SECOND_MS <= clock.now().getTime();
      return purposes.includes(claims.aud) && !isExpired ? claims : null;
    } catch (error) {
      if (error instanceof TokenError) return null;
      throw error;
    }
  }

  return { signToken, verifyToken };
}
