<!-- Another app can read only the one file whose URI the share sheet grants to it. -->
<paths>
    <files-path name="storage" path="storage/" />
</paths>
