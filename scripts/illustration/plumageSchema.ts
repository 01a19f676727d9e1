import { z } from 'zod/v3';

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/);
const fractionSchema = z.number().min(0).max(1);
const vectorSchema = z.tuple([z.number(), z.number()]);

const adjustmentSchema = z.strictObject({
  /** File in parts/ that replaces the group's `data-include`. */
  include: z.string().optional(),
  /** Offset along the element's own axes. */
  translate: vectorSchema.optional(),
  /** Degrees clockwise around the element's `data-pivot`, or around its origin. */
  rotate: z.number().optional(),
  /** One factor, or [x, y] along the element's own axes. */
  scale: z.union([z.number(), vectorSchema]).optional(),
  /** SVG attributes to overwrite, such as `d`, `display` or `data-shafts`. */
  attributes: z.record(z.string()).optional(),
});

const extraPartSchema = z.strictObject({
  /** Class name that the other fields use for the new part. */
  name: z.string(),
  /** File in parts/. */
  include: z.string(),
  /** Class name of the element that the part is drawn directly behind. */
  behind: z.string(),
});

const featherStyleSchema = z.strictObject({
  color: colorSchema.optional(),
  /** Colour of each feather's fringe. */
  edge: colorSchema.optional(),
  edgeWidth: z.number().nonnegative().optional(),
  /** Colour of a crescent at each feather's tip. */
  tip: colorSchema.optional(),
  tipLength: z.number().positive().optional(),
  /** Cross bands; 0 is the feather's base and 1 its tip. */
  bands: z.array(z.strictObject({ from: fractionSchema, to: fractionSchema, color: colorSchema })).optional(),
  /** Evenly spaced cross bars. */
  bars: z.strictObject({ count: z.number().int().positive(), color: colorSchema }).optional(),
});

const patternSchema = z.strictObject({
  shape: z.enum(['streak', 'spot', 'arrowhead', 'bar', 'crescent']),
  /** [along, across] the feather direction. */
  size: vectorSchema,
  /** Minimum distance between the centres of two marks. */
  spacing: z.number().min(2),
  /** Feather direction in degrees (90 is down). Defaults to the parent's `data-flow`, or 180 without one. */
  angle: z.number().optional(),
});

const markingSchema = z.strictObject({
  /** Class name of the element that the marking is painted directly above, and whose coordinates it uses. */
  on: z.string(),
  /** SVG path data. */
  path: z.string(),
  color: colorSchema,
  opacity: fractionSchema.default(1),
  /** `soft` and `diffuse` are a narrow and a wide blur. Outside a surface, `feathered` equals `crisp`. */
  edge: z.enum(['crisp', 'feathered', 'soft', 'diffuse']).default('feathered'),
  /** Strokes `path` instead of filling it. */
  strokeWidth: z.number().positive().optional(),
  /** Scatters marks within `path` instead of filling it. */
  pattern: patternSchema.optional(),
  /** Lets the marking extend beyond `on`. A surface always clips its content. */
  overflow: z.boolean().default(false),
});

/** One bird's drawing. Record keys are class names in the body template and in the parts that it includes. */
export const plumageSchema = z.strictObject({
  /** File in bodyTemplates/. */
  bodyTemplate: z.string(),
  /** File in backgrounds/. */
  background: z.string(),
  /** Colours by class name in the background. */
  backgroundColors: z.record(colorSchema).default({}),
  /** All data faces right; `left` mirrors the finished image. */
  facing: z.enum(['left', 'right']).default('right'),
  /** Parts that the body template lacks, such as a crest. */
  extraParts: z.array(extraPartSchema).default([]),
  /** Proportions, posture and exchanged parts. */
  adjustments: z.record(adjustmentSchema).default({}),
  /** A shape's fill or a group's `currentColor`. A region without a colour is not drawn. */
  colors: z.record(colorSchema).default({}),
  /** Styles of feather rows. A row inherits each field from its enclosing groups. */
  feathers: z.record(featherStyleSchema).default({}),
  /** Free shapes, painted in order. */
  markings: z.array(markingSchema).default([]),
});

export type Plumage = z.infer<typeof plumageSchema>;
export type FeatherStyle = z.infer<typeof featherStyleSchema>;
export type Marking = z.infer<typeof markingSchema>;
export type Pattern = z.infer<typeof patternSchema>;
