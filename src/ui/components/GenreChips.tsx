import { GENRES } from '@/core/genres';
import type { Genre } from '@/core/types';
import { Chip } from '@/ui/components/Chip';
import { Row } from '@/ui/components/Layout';

interface GenreChipsProps {
  value: readonly Genre[];
  onChange: (genres: Genre[]) => void;
  options?: readonly Genre[];
}

export function GenreChips({ value, onChange, options = GENRES }: GenreChipsProps) {
  return (
    <Row isWrapping>
      {options.map((genre) => (
        <Chip
          key={genre}
          label={genre}
          isSelected={value.includes(genre)}
          onPress={() =>
            onChange(
              value.includes(genre) ? value.filter((other) => other !== genre) : [...value, genre],
            )
          }
        />
      ))}
    </Row>
  );
}
