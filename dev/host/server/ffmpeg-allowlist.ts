/**
 * What the page may ask of FFmpeg and ffprobe. Many options and filters open a file, so whatever is
 * not listed here is refused. Before adding an entry, check that none of its values is a path.
 * Options are listed without their stream specifier.
 */
function createSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/))
}

export const FLAG_OPTIONS = createSet(`
  -y -n -an -vn -sn -dn -hide_banner -nostdin -nostats -copyts -start_at_zero -noaccurate_seek
  -noautorotate -autorotate -shortest -xerror -bitexact -count_packets -count_frames -show_format
  -show_streams -show_packets -show_frames -show_error -show_chapters -ignore_unknown -noautoscale
  -nofind_stream_info
`)

export const VALUE_OPTIONS = createSet(`
  -v -loglevel -ss -t -to -itsoffset -r -s -map -map_metadata -map_chapters -metadata -disposition
  -c -codec -b -q -crf -preset -tune -profile -level -g -bf -refs -tag -bsf -pix_fmt -maxrate -bufsize
  -ar -ac -aac_coder -frames -threads -filter_threads -filter_complex_threads -fps_mode -movflags
  -fflags -flags -video_track_timescale -avoid_negative_ts -max_muxing_queue_size -safe -auto_convert
  -max_interleave_delta -color_primaries -color_trc -colorspace -color_range -sws_flags -update
  -probesize -analyzeduration -skip_frame -err_detect -strict -enc_time_base -aspect -discard
  -of -print_format -show_entries -select_streams -read_intervals -show_data_hash
  -seek_timestamp -chroma_sample_location -moov_size
`)

export const FILTER_OPTIONS = createSet('-vf -af -filter -filter_complex')
export const CODEC_PARAMETER_OPTIONS = createSet('-x264-params -x265-params')

export const CODEC_PARAMETERS = createSet(`
  log-level stitchable repeat-headers keyint min-keyint open-gop scenecut bframes b-adapt ref subme
  me rc-lookahead mbtree trellis weightp mixed-refs 8x8dct partitions aq-mode psy-rd cabac deblock
  pools frame-threads info colorprim transfer colormatrix range
  qcomp aq-strength merange direct no-fast-pskip fast-pskip weightb b-pyramid psy ipratio pbratio
  chroma-qp-offset sliced-threads lookahead-threads sync-lookahead threads qpmin qpmax nr no-deblock
`)

export const FORMATS = createSet('concat lavfi mp4 mov matroska image2 mjpeg jpeg_pipe null')

/** Demuxers that read only the file that they are given. Playlist formats are left out. */
export const INPUT_FORMATS = createSet(`
  mov matroska avi mpegts mpeg mpegvideo flv asf ogg mxf dv rm gif h264 hevc ivf nut yuv4mpegpipe
  mp3 wav aac flac image2 jpeg_pipe png_pipe
`)

export const FILTERS = createSet(`
  null format scale pad crop setsar setdar fps trim tpad setpts settb select transpose hflip vflip
  yadif bwdif setparams colorspace lut lutrgb lutyuv colorchannelmixer sidedata split concat color
  mergeplanes blend overlay drawbox loop anull anullsrc aformat aresample atrim apad adelay asetpts asettb pan asplit
`)

/** Filters whose options are paths, apart from those in `NON_PATH_FILTER_OPTIONS`. */
export const FILE_FILTERS = createSet('ass lut3d lut1d')
export const NON_PATH_FILTER_OPTIONS = createSet('interp shaping original_size')

export const CONCAT_DIRECTIVES = createSet('ffconcat duration inpoint outpoint')
