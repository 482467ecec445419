import { z } from 'zod'

export const fontSchema = z.object({
  id: z.string(),
  family: z.string(),
  fileUri: z.string(),
  bundled: z.boolean(),
})
export type Font = z.infer<typeof fontSchema>
