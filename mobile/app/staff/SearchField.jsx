import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';

/** The box of a `useSearch()`. */
const SearchField = ({ search: { typed, setTyped } }) => (
  <TextField
    label="Search"
    placeholder="Name, email, phone or number"
    inputMode="search"
    maxLength={100}
    value={typed}
    onChangeText={setTyped}
    after={
      typed !== '' && (
        <IconButton icon="close" label="Clear the search" onPress={() => setTyped('')} />
      )
    }
  />
);

export default SearchField;
