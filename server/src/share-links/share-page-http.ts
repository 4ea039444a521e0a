import type { Request, Response } from 'express';
import { type Language, LANGUAGES } from '../users/user.entity.js';

// Replaces helmet's default policy, whose upgrade-insecure-requests breaks every asset over plain HTTP.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; script-src 'none'; object-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

export function negotiateLanguage(request: Request): Language {
  return request.acceptsLanguages(...LANGUAGES) === 'en' ? 'en' : 'th';
}

export function sendPage(response: Response, html: string): void {
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-cache' })
    .vary('Accept-Language')
    .type('html')
    .send(html);
}
