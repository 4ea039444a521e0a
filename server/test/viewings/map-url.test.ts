import { describe, expect, it } from 'vitest';
import { normalizeMapUrl } from '../../src/viewings/map-url.js';

describe('normalizeMapUrl', () => {
  it.each([
    'https://maps.app.goo.gl/AbC123',
    'https://goo.gl/maps/AbC123',
    'https://maps.google.com/?cid=123',
    'https://www.google.com/maps/place/Chiang+Mai',
    'https://maps.apple.com/place?auid=123',
    'https://maps.apple/p/AbC123',
  ])('accepts %s', (mapUrl) => {
    expect(normalizeMapUrl(mapUrl)).toBe(mapUrl);
  });

  it.each([
    'not a URL',
    'geo:18.7883,98.9853',
    'http://maps.app.goo.gl/AbC123',
    'https://maps.app.goo.gl:8443/AbC123',
    'https://maps.app.goo.gl.example.com/AbC123',
    'https://maps.app.goo.gl@example.com/AbC123',
    'https://user@maps.app.goo.gl/AbC123',
    'https://goo.gl/AbC123',
    'https://maps.google.com/url?q=https://example.com',
    'https://www.google.com/maps/../url?q=https://example.com',
  ])('rejects %s', (mapUrl) => {
    expect(() => normalizeMapUrl(mapUrl)).toThrow('Expected an https map link');
  });
});
