export type LineColoring = 'plain' | 'elevation' | 'slope';
