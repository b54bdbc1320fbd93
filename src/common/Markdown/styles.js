import {createStyles} from 'theme/createStyles';
import {FONTS, RADIUS, READING_WIDTH, TEXT_STYLES} from 'theme/tokens';

export const useStyles = createStyles(colors => ({
  blocks: {gap: 12},
  document: {paddingVertical: 12},
  documentRow: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 20,
    paddingVertical: 6,
  },

  text: {lineHeight: 24},
  h1: {...TEXT_STYLES.title, marginTop: 4},
  h2: {...TEXT_STYLES.heading, marginTop: 12},
  minorHeading: {fontFamily: FONTS.semiBold, marginTop: 4},
  strong: {fontFamily: FONTS.semiBold},
  // iOS does not slant a font without an italic face, so the weight marks emphasis too.
  em: {fontFamily: FONTS.medium, fontStyle: 'italic'},
  s: {textDecorationLine: 'line-through'},
  link: {color: colors.accentText, textDecorationLine: 'underline'},
  inlineCode: {
    fontFamily: FONTS.code,
    fontSize: TEXT_STYLES.code.fontSize,
    borderRadius: 4,
    backgroundColor: colors.inputBackground,
  },

  list: {gap: 4},
  listItem: {flexDirection: 'row', gap: 8},
  listMarker: {minWidth: 18, lineHeight: 24, textAlign: 'center'},
  taskMarker: {height: 24, justifyContent: 'center'},
  listContent: {flex: 1, gap: 4},
  quote: {
    gap: 8,
    paddingLeft: 12,
    borderLeftWidth: 3,
    borderColor: colors.accent,
  },
  rule: {height: 1, marginVertical: 8, backgroundColor: colors.border},

  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.editorBackground,
  },
  codeBlock: {overflow: 'hidden'},
  codeTitle: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  code: {padding: 12},

  scrolledContent: {flexGrow: 1},
  row: {flexDirection: 'row'},
  headerRow: {backgroundColor: colors.activeLineBackground},
  bodyRow: {borderTopWidth: 1, borderColor: colors.border},
  cell: {paddingHorizontal: 12, paddingVertical: 8},
  cellText: {fontSize: 13, lineHeight: 20},

  imageFrame: {width: '100%'},
  image: {flex: 1},
  imageLabel: {alignSelf: 'flex-start'},
}));
