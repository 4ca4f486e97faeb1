<!-- Replaces the resource of the same name in react-native-share. Recordings are outside this path. -->
<paths>
    <files-path
        name="exports"
        path="data/exports/" />
</paths>
