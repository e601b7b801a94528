import * as z from 'zod';

const FORMAT = 1;

const envelopeSchema = z.object({format: z.int().min(1), data: z.unknown()});

export function seal(json: string): string {
  return `{"format":${FORMAT},"data":${json}}`;
}

export type Unsealed<T> =
  {status: 'ok'; value: T} | {status: 'damaged' | 'newer'};

export function unseal<T>(text: string, schema: z.ZodType<T>): Unsealed<T> {
  try {
    const {format, data} = envelopeSchema.parse(JSON.parse(text));
    return format > FORMAT
      ? {status: 'newer'}
      : {status: 'ok', value: schema.parse(data)};
  } catch {
    return {status: 'damaged'};
  }
}
