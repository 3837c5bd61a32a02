import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// `font-italic` names a font family here, so it must replace `font-normal` as a weight would.
const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-weight': ['font-italic'] } },
});

/** Joins class names; of two that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classes));
}
